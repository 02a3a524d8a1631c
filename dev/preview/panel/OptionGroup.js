/** A labelled row of toggle buttons. `optionLabels` maps each value to its label. */
export const OptionGroup = ({
  label,
  optionLabels,
  selectedValues,
  onSelect,
}) => (
  <fieldset>
    <legend>{label}</legend>
    {Object.entries(optionLabels).map(([value, optionLabel]) => (
      <button
        key={value}
        aria-pressed={selectedValues.includes(value)}
        onClick={() => onSelect(value)}
      >
        {optionLabel}
      </button>
    ))}
  </fieldset>
);
