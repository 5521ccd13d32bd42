export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown only in an `OptionList`. */
  detail?: string;
}

/** The props of each control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}
