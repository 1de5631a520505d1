import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';

/** Radio rows for `options`, each `{ id, name, hint? }`. */
export function NameChoices({ options, selectedId, onSelect }) {
  return (
    <ListCard>
      {options.map(({ id, name, hint }) => (
        <ChoiceRow
          key={id}
          title={name}
          subtitle={hint}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListCard>
  );
}
