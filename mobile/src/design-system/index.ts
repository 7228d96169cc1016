export { Avatar } from './carpool/Avatar';
export { MapView } from './carpool/MapView';
export { NumberPlate } from './carpool/NumberPlate';
export { PersonRow } from './carpool/PersonRow';
export { PreferenceChips } from './carpool/PreferenceChips';
export { PreferencesEditor } from './carpool/PreferencesEditor';
export { Rating } from './carpool/Rating';
export { RouteMap } from './carpool/RouteMap';
export { RouteStrip } from './carpool/RouteStrip';
export { SeatMap } from './carpool/SeatMap';
export { StarInput } from './carpool/StarInput';
export { BookingStatusPill, RideStatusPill } from './carpool/StatusPill';
export { StopDot } from './carpool/StopDot';
export { Timeline, type TimelineStop } from './carpool/Timeline';
export { useRouteOverlay } from './carpool/use-route-overlay';

export { Button } from './controls/Button';
export { Chip } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { Stepper } from './controls/Stepper';
export { SwitchRow } from './controls/SwitchRow';
export { TextButton } from './controls/TextButton';

export { ChoiceGroup } from './forms/ChoiceGroup';
export { CodeInput } from './forms/CodeInput';
export { DateField, TimeField } from './forms/DateTimeField';
export { Field, FieldBox, type FieldProps } from './forms/Field';
export { FormField } from './forms/FormField';
export { FormTextField } from './forms/FormTextField';
export { PhotoSheet } from './forms/PhotoSheet';
export { ResendCodeButton } from './forms/ResendCodeButton';
export { Select } from './forms/Select';
export { TextField } from './forms/TextField';
export { showFormError, useSchemaForm } from './forms/use-schema-form';
export { WeekdayPicker } from './forms/WeekdayPicker';

export { ActionBar } from './layout/ActionBar';
export { Columns } from './layout/Columns';
export { DetailRow } from './layout/DetailRow';
export { ListGroup } from './layout/ListGroup';
export { ListRow } from './layout/ListRow';
export { CenteredPage } from './layout/Page';
export { Screen, TabScreen } from './layout/Screen';
export { SectionHeader, SectionLabel } from './layout/SectionHeader';

export { TrailingRow } from './layout/TrailingRow';
export { confirmAction, dismissConfirmation } from './overlays/confirm-action';
export { useIsCoveredByModal } from './overlays/modal-queue';
export { ModalScreen } from './overlays/ModalScreen';
export { OverlayHost } from './overlays/OverlayHost';
export { Sheet, SheetAccessoryContext } from './overlays/Sheet';
export { confirmDiscard, useDiscardGuard } from './overlays/use-discard-guard';

export { Card } from './primitives/Card';
export { CountBadge } from './primitives/CountBadge';
export { Divider } from './primitives/Divider';
export { Icon, type IconName } from './primitives/Icon';
export { IconBadge } from './primitives/IconBadge';
export { Logo } from './primitives/Logo';
export { Pill } from './primitives/Pill';
export { ProgressBar } from './primitives/ProgressBar';
export { Spinner } from './primitives/Spinner';
export { Row, Stack } from './primitives/Stack';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';

export { Banner } from './states/Banner';
export { EmptyState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { Note } from './states/Note';
export { PagedList } from './states/PagedList';
export { QueryFallback, QueryState } from './states/QueryState';
export { Skeleton, SkeletonList } from './states/Skeleton';
export { StatusHeader } from './states/StatusHeader';

export { MAX_BAR_FONT_SCALE, useIsSingleColumn } from './theme/font-scale';
export { FONT_SOURCES, getFontStyle } from './theme/fonts';
export { ThemeProvider, useTheme } from './theme/ThemeProvider';
