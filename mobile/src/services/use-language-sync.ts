import { userEndpoints } from '@ekraah/core/api/users';
import type { User } from '@ekraah/core/entities';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setCurrentUser } from './account';
import { callApi } from './api-client';
import { useIsOnline } from './connectivity';
import { useSettings } from './settings';

/** Saves the app's language to the account, since the server writes each SMS in it. */
export function useLanguageSync(user: User | undefined): void {
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const isOutOfDate = user !== undefined && user.language !== language;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: () => callApi(userEndpoints.updateMe, { body: { language } }),
    onSuccess: setCurrentUser,
  });

  useEffect(() => {
    if (isOutOfDate && isOnline) saveLanguage();
  }, [isOutOfDate, isOnline, saveLanguage]);
}
