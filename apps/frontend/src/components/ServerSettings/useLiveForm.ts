import { useEffect } from "react";
import { useLatest } from "../../hooks/useLatest";
import { useForm } from "../../ui";

/** A form over something that others edit too. It follows them until it is itself edited. */
export const useLiveForm: typeof useForm = (options) => {
  const form = useForm(options);
  const latest = useLatest(form);
  const stored = JSON.stringify(options.initial);
  useEffect(() => {
    const { dirty, submitting, reset } = latest.current;
    if (!dirty && !submitting) reset();
  }, [latest, stored]);
  return form;
};
