import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  confirmAction,
  Icon,
  PhotoSheet,
  Spinner,
  Stack,
  Text,
  TextButton,
  Touchable,
  useTheme,
} from '../../../design-system';
import { useCurrentUser } from '../../../services';
import { useRemovePhoto, useSetPhoto } from '../queries';

const PHOTO_SIZE = 104;

/** The round profile photo. A picked photo is saved at once, apart from the form around it. */
export function PhotoPicker() {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const user = useCurrentUser();
  const setPhoto = useSetPhoto();
  const removePhoto = useRemovePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photoUrl = setPhoto.isPending ? setPhoto.variables.file.uri : user.photoUrl;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photo.removeTitle'),
      message: t('photo.hint'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removePhoto.mutate({});
  }

  return (
    <Stack gap="sm" align="center">
      <Touchable
        aria-label={t(user.photoUrl ? 'photo.change' : 'photo.add')}
        aria-busy={setPhoto.isPending}
        disabled={setPhoto.isPending}
        onPress={() => setIsSheetOpen(true)}
      >
        <Avatar person={{ name: user.name, photoUrl }} size={PHOTO_SIZE} />
        {setPhoto.isPending && (
          <View style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: colors.scrim }]}>
            <Spinner color="onFill" />
          </View>
        )}
        <View
          style={[
            styles.circle,
            styles.badge,
            { backgroundColor: colors.primary, borderColor: colors.page },
          ]}
        >
          <Icon name="camera" size={17} color="onFill" />
        </View>
      </Touchable>
      {user.photoUrl ? (
        <TextButton label={t('photo.remove')} onPress={confirmRemoval} />
      ) : (
        <Text variant="caption" color="muted" align="center">
          {t('photo.hint')}
        </Text>
      )}
      <PhotoSheet
        isOpen={isSheetOpen}
        title={t('photo.title')}
        subject="portrait"
        onPick={(file) => setPhoto.mutate({ file })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  badge: {
    position: 'absolute',
    right: -SPACE.xs,
    bottom: -SPACE.xs,
    width: SPACE.huge,
    height: SPACE.huge,
    borderWidth: SPACE.xs,
  },
});
