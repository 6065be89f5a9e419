import { getMealTimestamp, type Meal } from '@miska/core/meals/meal';
import { getMealTitle, shortenTitle } from '@miska/core/meals/meal-title';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealThumbnail } from '@/components/meals/MealThumbnail';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useCalendar } from '@/hooks/calendar';
import { useDrafts } from '@/hooks/meals';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

function DraftRow({ draft }: { draft: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { today } = useCalendar();
  const description = getMealTitle(draft.items) || shortenTitle(draft.inputText ?? '');
  return (
    <ListRow
      leading={<MealThumbnail meal={draft} />}
      title={description || t(`meal.sources.${draft.source}`)}
      titleColor="ai"
      subtitle={`${formatDay(draft.localDate, today)} · ${formatTime(getMealTimestamp(draft))}`}
      onPress={() => router.navigate(`/meals/${draft.id}/edit`)}
    />
  );
}

export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts(useActiveProfile().id);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('today.draftCount', { count: drafts.length })}>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListSection>
  );
}
