import { getMealTimestamp, type Meal } from '@miska/core/meals/meal';
import { getMealTitle, shortenTitle } from '@miska/core/meals/meal-title';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MealThumbnail } from '@/components/meals/MealThumbnail';
import { Button } from '@/design-system/Button';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useCalendar } from '@/hooks/calendar';
import { useDrafts } from '@/hooks/meals';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

/** More drafts collapse to the newest one, so that they do not push the ring off the screen. */
const MAX_UNCOLLAPSED_COUNT = 2;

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
      maxTitleLineCount={1}
      subtitle={`${formatDay(draft.localDate, today)} · ${formatTime(getMealTimestamp(draft))}`}
      onPress={() => router.navigate(`/meals/${draft.id}/edit`)}
    />
  );
}

export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts(useActiveProfile().id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) {
    return null;
  }

  const isCollapsible = drafts.length > MAX_UNCOLLAPSED_COUNT;
  const visibleDrafts = isCollapsible && !isExpanded ? drafts.slice(-1) : [...drafts].reverse();
  return (
    <ListSection title={t('today.draftCount', { count: drafts.length })}>
      {visibleDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {isCollapsible && (
        <Button
          label={t(isExpanded ? 'today.showFewerDrafts' : 'today.showAllDrafts')}
          variant="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListSection>
  );
}
