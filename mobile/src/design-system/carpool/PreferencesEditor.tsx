import { CHAT_LEVELS, LUGGAGE_SIZES, type Preferences } from '@ekraah/core/entities';
import { SPACE } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../services';
import type { SingleChoiceProps } from '../controls/options';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SwitchRow } from '../controls/SwitchRow';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import type { IconName } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';

const SWITCHES = [
  { name: 'music', icon: 'musical-notes-outline' },
  { name: 'ac', icon: 'snow-outline' },
  { name: 'smoking', icon: 'flame-outline' },
  { name: 'pets', icon: 'paw-outline' },
] as const;

interface PreferencesEditorProps {
  value: Preferences;
  onChange: (preferences: Preferences) => void;
  /** Rendered directly below the same-gender switch. */
  sameGenderNotice?: ReactNode;
}

export function PreferencesEditor({ value, onChange, sameGenderNotice }: PreferencesEditorProps) {
  const { t } = useTranslation('common', { keyPrefix: 'preferences' });
  const hasGender = useCurrentUser().gender !== null;

  return (
    <Stack>
      <ListGroup>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(name)}
            value={value[name]}
            onChange={(isOn) => onChange({ ...value, [name]: isOn })}
          />
        ))}
        <SwitchRow
          icon="people-outline"
          label={t('sameGenderOnly')}
          description={t(hasGender ? 'sameGenderHint' : 'sameGenderNeedsGender')}
          isDisabled={!hasGender && !value.sameGenderOnly}
          value={value.sameGenderOnly}
          onChange={(sameGenderOnly) => onChange({ ...value, sameGenderOnly })}
        />
      </ListGroup>
      {sameGenderNotice}
      <ListGroup>
        <SegmentedRow
          icon="chatbubbles-outline"
          label={t('chatty')}
          options={CHAT_LEVELS.map((level) => ({ value: level, label: t(`chatLevels.${level}`) }))}
          value={value.chatty}
          onChange={(chatty) => onChange({ ...value, chatty })}
        />
        <SegmentedRow
          icon="briefcase-outline"
          label={t('luggage')}
          options={LUGGAGE_SIZES.map((size) => ({ value: size, label: t(`luggageSizes.${size}`) }))}
          value={value.luggage}
          onChange={(luggage) => onChange({ ...value, luggage })}
        />
      </ListGroup>
    </Stack>
  );
}

function SegmentedRow<Value extends string>({
  icon,
  ...control
}: SingleChoiceProps<Value> & { icon: IconName }) {
  return (
    <View style={{ paddingBottom: SPACE.md }}>
      <ListRow icon={icon} title={control.label} />
      <SegmentedControl surface="card" {...control} />
    </View>
  );
}
