import { useForm as useFormApi, useSelector } from "@tanstack/react-form";
import { useState } from "react";
import type { z } from "zod";
import { Refusal } from "@bandstand/protocol";
import { describeError, describeIssue } from "../../i18n";
import { useUnsavedWork } from "../overlays/sheets";

interface FormOptions<Values, Output> {
  /** Its messages are error codes. */
  schema: z.ZodType<Output, Values>;
  initial: NoInfer<Values>;
  /** A Refusal that names a field is shown under that field. */
  onSubmit: (values: Output) => unknown;
  /** The caller stores what is typed, so its sheet closes without asking. */
  keepsDraft?: boolean;
}

/** Spread these onto any of the kit's inputs. */
interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface FormStatus {
  dirty: boolean;
  submitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  submit: () => void;
  reset: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => Binding<Values[Name]>;
}

/**
 * Errors appear at the first attempt to submit, and then follow the typing.
 * In a sheet, an edited form makes the sheet ask before it is dismissed.
 */
export function useForm<Values extends Record<string, unknown>, Output>({
  schema,
  initial,
  onSubmit,
  keepsDraft,
}: FormOptions<Values, Output>): Form<Values> {
  const [failure, setFailure] = useState<{ error: unknown; field?: string }>();
  const [saved, setSaved] = useState<unknown>();
  const defaultValues: Record<string, unknown> = initial;

  const api = useFormApi({
    defaultValues,
    onSubmit: async ({ value }) => {
      setFailure(undefined);
      const parsed = schema.safeParse(value);
      if (!parsed.success) return;
      try {
        await onSubmit(parsed.data);
        setSaved(value);
      } catch (error) {
        const field =
          error instanceof Refusal ? error.field?.split(".")[0] : undefined;
        setFailure({
          error,
          field: field && field in value ? field : undefined,
        });
      }
    },
  });
  const { values, isDefaultValue, isSubmitting, submissionAttempts } =
    useSelector(api.store, (state) => state);
  const dirty = !isDefaultValue && values !== saved;
  useUnsavedWork(dirty && !keepsDraft);

  const issues =
    submissionAttempts > 0
      ? (schema.safeParse(values).error?.issues ?? [])
      : [];
  const errorAt = (name?: string): string | undefined => {
    if (failure && failure.field === name) return describeError(failure.error);
    const issue = issues.find(
      ({ path: [first = ""] }) =>
        (first in values ? first : undefined) === name,
    );
    return issue && describeIssue(issue);
  };

  return {
    values: values as Values,
    dirty,
    submitting: isSubmitting,
    error: errorAt(),
    field: (name) => ({
      value: (values as Values)[name],
      error: errorAt(name),
      onChange: (value) => {
        if (failure?.field === undefined || failure.field === name)
          setFailure(undefined);
        api.setFieldValue<string>(name, value);
      },
    }),
    submit: () => {
      if (!api.state.isSubmitting) void api.handleSubmit();
    },
    reset: () => {
      setFailure(undefined);
      api.reset();
    },
  };
}
