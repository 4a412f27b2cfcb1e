import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export type TextBinding = {
  ref: RefCallBack;
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  error?: string;
};

/** The props that tie a `Field` to one text value of a form. */
export function useTextField<Values extends FieldValues, Result>(
  control: Control<Values, unknown, Result>,
  name: FieldPathByValue<Values, string>,
): TextBinding {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}
