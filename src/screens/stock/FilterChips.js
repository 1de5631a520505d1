import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { formatNumber } from '../../utils/formatNumber';

/** One chip for each key of `productsByFilter`, with its product count. */
export function FilterChips({ productsByFilter, getLabel, value, onChange }) {
  return (
    <ChipRow>
      {Object.entries(productsByFilter).map(([filter, products]) => (
        <Chip
          key={filter}
          label={`${getLabel(filter)} ${formatNumber(products.length)}`}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
