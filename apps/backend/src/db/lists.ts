import {
  OperatorNode,
  PrimitiveValueListNode,
  type BinaryOperationNode,
} from "kysely";

/** Recognises `in` and `not in` with a list of plain values, which each dialect binds as one. */
export function listTestOf({
  operator,
  rightOperand,
}: BinaryOperationNode):
  { operator: string; values: readonly unknown[] } | undefined {
  return OperatorNode.is(operator) &&
    ["in", "not in"].includes(operator.operator) &&
    PrimitiveValueListNode.is(rightOperand)
    ? { operator: operator.operator, values: rightOperand.values }
    : undefined;
}
