import { formatNumber } from '../utils/formatNumber';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** One chip for each key of `itemsByFilter`, with `getLabel(filter)` and its item count. */
export function FilterChips({ itemsByFilter, getLabel, value, onChange }) {
  return (
    <ChipRow>
      {Object.entries(itemsByFilter).map(([filter, items]) => (
        <Chip
          key={filter}
          label={`${getLabel(filter)} ${formatNumber(items.length)}`}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
