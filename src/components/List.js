import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native-unistyles';
import { spacing } from '../styles/tokens';
import { CardSegment } from './CardSegment';
import { Column } from './Column';
import { GutterContext } from './GutterContext';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

// FlashList is a third-party view, so it takes plain style objects.
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg };

// New rows are inserted at the top and must come into view.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list for a `Screen` with `scroll={false}`. With `card`, its rows form one card. */
export function List({
  data,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  card = true,
  ...listProps
}) {
  const refreshControl = useRefreshControl(onRefresh);

  function renderCardSegment(itemInfo) {
    return (
      <CardSegment isFirst={itemInfo.index === 0} isLast={itemInfo.index === data.length - 1}>
        {renderItem(itemInfo)}
      </CardSegment>
    );
  }

  return (
    <GutterContext value>
      <FlashList
        data={data}
        renderItem={card ? renderCardSegment : renderItem}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
        ListEmptyComponent={empty || null}
        CellRendererComponent={ListCell}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={refreshControl}
        {...listProps}
      />
    </GutterContext>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: theme.spacing.md },
  footer: { paddingTop: theme.spacing.md },
}));
