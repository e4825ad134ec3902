export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `options` maps each value to its label. */
export function SelectField({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select onChange={(event) => onChange(event.target.value)} value={value}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({ label, isChecked, onChange }) {
  return (
    <label>
      {label}
      <input
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
        type="checkbox"
      />
    </label>
  );
}

export function RangeField({ label, onChange, ...inputProps }) {
  return (
    <label>
      {label}
      <input
        onChange={(event) => onChange(event.target.valueAsNumber)}
        type="range"
        {...inputProps}
      />
    </label>
  );
}

/** A text input with a button, which calls `onSubmit` with the text. */
export function TextForm({ label, submitLabel, onSubmit, ...inputProps }) {
  return (
    <form action={(formData) => onSubmit(formData.get('text'))}>
      <input aria-label={label} name="text" placeholder={label} required {...inputProps} />
      <button>{submitLabel}</button>
    </form>
  );
}
