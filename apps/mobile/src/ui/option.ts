import type { Script } from '@wellness/domain';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  /** For a label in a language other than the active one. */
  script?: Script;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}
