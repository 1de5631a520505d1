import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

export function ChoiceRow({ selected, role = 'radio', ...rowProps }) {
  const icons = ICONS_BY_ROLE[role];
  const indicator = (
    <Icon
      name={selected ? icons.selected : icons.unselected}
      size={sizes.iconLarge}
      color={selected ? 'accent' : 'textSecondary'}
    />
  );

  return <ListRow role={role} aria-checked={selected} leading={indicator} {...rowProps} />;
}
