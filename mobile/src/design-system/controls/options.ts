interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that chooses one of `options`. */
export interface SingleChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
