interface SegmentsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <div className="segments" role="group" aria-label={label}>
      {values.map((value) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === selectedValue}
          onClick={() => onChange(value)}
        >
          {getLabel(value)}
        </button>
      ))}
    </div>
  );
}
