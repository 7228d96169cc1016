import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../primitives/Stack';
import { useIsSingleColumn } from '../theme/font-scale';
import { StatusHeader, type StatusHeaderProps } from './StatusHeader';

interface EmptyStateProps extends Omit<StatusHeaderProps, 'size'> {
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ action, ...header }: EmptyStateProps) {
  const paddingX = useIsSingleColumn() ? 'none' : 'xl';
  return (
    <Stack gap="xl" paddingX={paddingX} paddingY="huge" style={{ alignSelf: 'stretch' }}>
      <StatusHeader size="small" {...header} />
      {action && (
        <Stack style={{ alignSelf: 'center', minWidth: 176, maxWidth: '100%' }}>
          <Button {...action} />
        </Stack>
      )}
    </Stack>
  );
}
