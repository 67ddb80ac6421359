interface SelectFieldProps {
  label: string;
  options: readonly string[];
  value: string | undefined;
  /** Adds a first option whose value is the empty string. */
  emptyLabel?: string;
  onChange(value: string): void;
}

export function SelectField({
  label,
  options,
  value = '',
  emptyLabel,
  onChange,
}: SelectFieldProps) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {emptyLabel && <option value="">{emptyLabel}</option>}
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
