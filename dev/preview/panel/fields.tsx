import type { ReactElement } from 'react'

interface SelectFieldProps<Value extends string> {
  label: string
  options: readonly Value[]
  getOptionLabel?: (value: Value) => string
  onChange: (value: Value) => void
}

export function SelectField<Value extends string>({
  label,
  options,
  getOptionLabel = (value) => value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((value) => (
          <option key={value} value={value}>
            {getOptionLabel(value)}
          </option>
        ))}
      </select>
    </label>
  )
}

interface CheckboxFieldProps {
  label: string
  onChange: (isChecked: boolean) => void
}

export function CheckboxField({
  label,
  onChange,
}: CheckboxFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  )
}
