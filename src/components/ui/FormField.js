import { useController } from "react-hook-form";
import TextField from "./TextField";

/** A TextField bound to the field `name` of a react-hook-form `form`. */
export default function FormField({ form, name, ...props }) {
  const {
    field: { onChange, value, onBlur, ref },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
