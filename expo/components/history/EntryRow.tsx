import type { Meal } from '@miska/core/meals/meal';
import type { WaterEntry } from '@miska/core/water/water-entry';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { SwipeToDelete } from '@/components/layout/SwipeToDelete';
import { MealRow } from '@/components/meals/MealRow';
import { IconTile } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';
import { useDeleteMeal } from '@/hooks/meals';
import { useDeleteWaterEntry } from '@/hooks/water-entries';
import { useFormatter } from '@/providers/contexts';

import { type DayEntry, isMeal } from './use-day-entries';

function MealEntryRow({ meal }: { meal: Meal }): ReactNode {
  const { mutate: deleteMeal } = useDeleteMeal();
  return (
    <SwipeToDelete onDelete={() => deleteMeal(meal)}>
      {(rowProps) => <MealRow {...rowProps} meal={meal} />}
    </SwipeToDelete>
  );
}

/** Water has no detail screen, so a tap offers Delete to those who cannot swipe. */
function WaterEntryRow({ entry }: { entry: WaterEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatTime } = useFormatter();
  const { mutate: deleteEntry } = useDeleteWaterEntry();
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatQuantity(entry.ml, 'volume');

  return (
    <>
      <SwipeToDelete onDelete={() => deleteEntry(entry)}>
        {(rowProps) => (
          <ListRow
            {...rowProps}
            leading={<IconTile icon={Droplet} color="water" />}
            title={t('water.title')}
            subtitle={formatTime(entry)}
            value={amount}
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </SwipeToDelete>
      {isConfirming && (
        <ConfirmDialog
          title={t('history.deleteWater', { amount })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            deleteEntry(entry);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EntryRow({ entry }: { entry: DayEntry }): ReactNode {
  return isMeal(entry) ? <MealEntryRow meal={entry} /> : <WaterEntryRow entry={entry} />;
}
