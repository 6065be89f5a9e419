import { toggleServing } from '@miska/core/meals/serving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { ProfilePicker } from '@/components/meals/ProfilePicker';
import { ListSection } from '@/design-system/ListSection';
import { useProfiles } from '@/hooks/profiles';

import { useEditor } from './editor-context';
import { ServingRow } from './ServingRow';

export function ServingsSection({
  scrollToView,
}: {
  scrollToView: (view: View) => void;
}): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const servings = useEditor((state) => state.form.servings);
  const updateForm = useEditor((state) => state.updateForm);
  if (profiles.length === 1) {
    return null;
  }
  const isShared = servings.length > 1;

  return (
    <ListSection
      title={t('mealEditor.servings.title')}
      footnote={isShared ? t('mealEditor.servings.footnote') : undefined}
    >
      <ProfilePicker
        role="checkbox"
        profiles={profiles}
        selectedIds={servings.map((serving) => serving.profileId)}
        onPress={(profileId) =>
          updateForm((form) => ({ servings: toggleServing(form.servings, profileId) }))
        }
      />
      {isShared &&
        profiles.map((profile) => {
          const serving = servings.find(({ profileId }) => profileId === profile.id);
          return (
            serving && (
              <ServingRow
                key={profile.id}
                name={profile.name}
                serving={serving}
                scrollToView={scrollToView}
              />
            )
          );
        })}
    </ListSection>
  );
}
