interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Each value, by its name. */
  options: Record<string, Value>;
  onChange(value: Value): void;
}

export function Choice<const Value>({ label, value, options, onChange }: ChoiceProps<Value>) {
  const names = Object.keys(options);
  return (
    <label>
      <span>{label}</span>
      <select
        value={names.find((name) => options[name] === value)}
        onChange={({ target }) => onChange(options[target.value] as Value)}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
