import type { PropsWithChildren, ReactNode } from 'react';
import { ActionBar, Button, Screen, Stack } from '../../../design-system';

/** Each profile form is a whole screen, which serves both as a setup step and for later edits. */
export interface ProfileFormProps {
  title: string;
  /** Shown above the fields. */
  header: ReactNode;
  submitLabel: string;
  onSaved: () => void;
}

interface FormScreenProps extends PropsWithChildren, Omit<ProfileFormProps, 'onSaved'> {
  onSubmit: () => unknown;
  isBusy?: boolean;
}

export function FormScreen({
  title,
  header,
  submitLabel,
  onSubmit,
  isBusy,
  children,
}: FormScreenProps) {
  const footer = (
    <ActionBar>
      <Button flex label={submitLabel} isBusy={isBusy} onPress={onSubmit} />
    </ActionBar>
  );
  return (
    <Screen title={title} footer={footer}>
      <Stack gap="xl" style={{ flexGrow: 1 }}>
        {header}
        {children}
      </Stack>
    </Screen>
  );
}
