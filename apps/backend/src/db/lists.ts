import {
  OperatorNode,
  PrimitiveValueListNode,
  ValueNode,
  type BinaryOperationNode,
  type OperationNode,
} from "kysely";
import { Blank } from "./prepared";

function listIn(node: OperationNode): object | undefined {
  if (PrimitiveValueListNode.is(node)) return node.values;
  return ValueNode.is(node) && node.value instanceof Blank
    ? node.value
    : undefined;
}

/** Recognises `in` and `not in` with a list of plain values, which each dialect binds as one. */
export function listTestOf({
  operator,
  rightOperand,
}: BinaryOperationNode): { operator: string; list: object } | undefined {
  const list = listIn(rightOperand);
  return list &&
    OperatorNode.is(operator) &&
    ["in", "not in"].includes(operator.operator)
    ? { operator: operator.operator, list }
    : undefined;
}
