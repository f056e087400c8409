import { zodResolver } from "@hookform/resolvers/zod";
import { describeIssue } from "@twonoons/common";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** useForm, validated by the zod `schema` with translated error messages. */
export function useZodForm(schema, defaultValues) {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
  });
}
