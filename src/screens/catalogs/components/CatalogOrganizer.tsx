import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconLabel} from '../../../components/IconLabel';
import {ErrorNotice} from '../../../components/Notice';
import {useServices} from '../../../context/ServicesContext';
import {CATALOGS_QUERY_KEY} from '../../../hooks/inventoryQueries';
import {useLayout} from '../../../hooks/useLayout';
import {useWrite} from '../../../hooks/useWrite';
import type {CountedCatalog} from '../../../models/inventory';
import {spacing} from '../../../theme/metrics';
import {moveElement} from '../../../utils/collections';
import {findDropIndex, getRowShift, type Drag} from './dragGeometry';
import {OrganizerRow} from './OrganizerRow';

interface CatalogOrganizerProps {
  catalogs: CountedCatalog[];
  onEdit: (catalog: CountedCatalog) => void;
  onDelete: (catalog: CountedCatalog) => void;
}

/** The catalog list with controls to reorder, rename and delete. */
export function CatalogOrganizer({
  catalogs,
  onEdit,
  onDelete,
}: CatalogOrganizerProps): ReactElement {
  const {t} = useTranslation();
  const {repository} = useServices();
  const queryClient = useQueryClient();
  const {gutterStyle, scrollContentStyle} = useLayout();
  const rowHeights = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  // Shown while the write runs, so that a dropped row does not snap back.
  const [pendingOrder, setPendingOrder] = useState<CountedCatalog[] | null>(
    null,
  );
  const shownCatalogs = pendingOrder ?? catalogs;

  const reorder = useWrite(async (order: CountedCatalog[]) => {
    try {
      await repository.reorderCatalogs(order.map(catalog => catalog.id));
      queryClient.setQueryData(CATALOGS_QUERY_KEY, order);
    } finally {
      setPendingOrder(null);
    }
  });

  function moveCatalog(fromIndex: number, toIndex: number): void {
    setDrag(null);
    if (fromIndex !== toIndex && !reorder.isPending) {
      const order = moveElement(shownCatalogs, fromIndex, toIndex);
      setPendingOrder(order);
      reorder.run(order);
    }
  }

  function measureDrag(fromIndex: number, translationY: number): Drag {
    const pitches = shownCatalogs.map(
      ({id}) => (rowHeights.current.get(id) ?? 0) + spacing.gap,
    );
    return {
      fromIndex,
      toIndex: findDropIndex(pitches, fromIndex, translationY),
      pitch: pitches[fromIndex],
    };
  }

  function updateDrag(fromIndex: number, translationY: number): void {
    const next = measureDrag(fromIndex, translationY);
    setDrag(previous => (previous?.toIndex === next.toIndex ? previous : next));
  }

  return (
    <>
      <View style={[gutterStyle, styles.header]}>
        <IconLabel
          icon="information-outline"
          text={t('catalogs.organizeHint')}
        />
        <ErrorNotice error={reorder.error} onRetry={reorder.retry} />
      </View>
      <ScrollView
        scrollEnabled={!drag}
        contentContainerStyle={[scrollContentStyle, styles.list]}>
        {shownCatalogs.map((catalog, index) => (
          <OrganizerRow
            key={catalog.id}
            name={catalog.name}
            isFirst={index === 0}
            isLast={index === shownCatalogs.length - 1}
            isDragged={drag?.fromIndex === index}
            shift={drag ? getRowShift(drag, index) : 0}
            onMeasure={height => rowHeights.current.set(catalog.id, height)}
            onDrag={translationY => updateDrag(index, translationY)}
            onDrop={translationY =>
              moveCatalog(index, measureDrag(index, translationY).toIndex)
            }
            onStep={step => moveCatalog(index, index + step)}
            onEdit={() => onEdit(catalog)}
            onDelete={() => onDelete(catalog)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, paddingBottom: spacing.gap},
  list: {gap: spacing.gap},
});
