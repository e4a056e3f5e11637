import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '../base/Text'
import { useRefreshControl } from '../layout/useRefreshControl'
import { useColors } from '../theme/ThemeProvider'
import { PAGE_MARGIN, RADII } from '../theme/tamaguiConfig'

export interface ListGroup<Row> {
  key: string
  title?: string
  rows: readonly Row[]
}

export interface GroupedListProps<Row> {
  /** A group without rows is omitted. */
  groups: readonly ListGroup<Row>[]
  /** Unique within a group. */
  getRowKey(row: Row): string
  renderRow(row: Row): ReactNode
  /** Scrolls with the rows. It sets its own margins. */
  header?: ReactNode
  /** Shown below the header when there are no rows. */
  emptyState?: ReactNode
  footer?: ReactNode
  /** The list scrolls to its top when this changes, as a new query's results must. */
  scrollResetKey?: string
  onRefresh?(): Promise<unknown>
}

type Cell<Row> =
  { type: 'title'; group: ListGroup<Row> } | { type: 'row'; group: ListGroup<Row>; row: Row; index: number }

function toCells<Row>(group: ListGroup<Row>): Cell<Row>[] {
  const rowCells = group.rows.map((row, index): Cell<Row> => ({ type: 'row', group, row, index }))
  return group.title && rowCells.length > 0 ? [{ type: 'title', group }, ...rowCells] : rowCells
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: PAGE_MARGIN },
  title: { paddingTop: 8, paddingBottom: 8 },
  row: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: 12,
  },
})

/** A virtualised list that draws each group as a card. Rows are recycled, so they must hold no state of their own. */
export function GroupedList<Row>({
  groups,
  getRowKey,
  renderRow,
  header,
  emptyState,
  footer,
  scrollResetKey,
  onRefresh,
}: GroupedListProps<Row>): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(onRefresh)
  const cells = groups.flatMap(toCells)
  const listRef = useRef<FlashListRef<Cell<Row>>>(null)

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop()
  }, [scrollResetKey])

  function renderCell(cell: Cell<Row>): ReactNode {
    if (cell.type === 'title') {
      return (
        <Text variant="label" role="heading" style={[styles.margins, styles.title]}>
          {cell.group.title}
        </Text>
      )
    }
    const cornerStyles = [
      cell.index === 0 && styles.firstRow,
      cell.index === cell.group.rows.length - 1 && styles.lastRow,
    ]
    return (
      <View
        style={[styles.margins, styles.row, cornerStyles, { backgroundColor: colors.card, borderColor: colors.line }]}
      >
        {renderRow(cell.row)}
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => (cell.type === 'row' ? `${cell.group.key}/${getRowKey(cell.row)}` : cell.group.key)}
      getItemType={(cell) => cell.type}
      renderItem={({ item }) => <>{renderCell(item)}</>}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={<View style={styles.margins}>{emptyState}</View>}
      ListFooterComponent={<View style={[styles.margins, { paddingBottom: insets.bottom + 8 }]}>{footer}</View>}
      // Otherwise the list scrolls to keep a row in view while a filter or a sync inserts rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets a hardware keyboard scroll rows that are not controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshControl}
    />
  )
}
