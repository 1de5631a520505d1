import { ChoiceRow } from './ChoiceRow';
import { ListCard } from './ListCard';

/** Radio rows for `options`, each `{ value, label, hint? }`. */
export function ChoiceList({ options, value, onChange }) {
  return (
    <ListCard>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          title={option.label}
          subtitle={option.hint}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}

/** Builds the option for a row such as a store or a category. */
export function toChoiceOption({ id, name }) {
  return { value: id, label: name };
}
