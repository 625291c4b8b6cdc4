interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one value from a list. */
export interface ChoiceProps<Value> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}
