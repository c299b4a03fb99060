export {AppText} from './base/AppText';
export {Avatar} from './base/Avatar';
export {Icon, type IconName} from './base/Icon';
export {IconTile} from './base/IconTile';
export {Divider, Row, Stack} from './base/layout';
export {Logo} from './base/Logo';

export {Button, type Action} from './buttons/Button';
export {Chip} from './buttons/Chip';
export {ChipRow} from './buttons/ChipRow';
export {FilterChips} from './buttons/FilterChips';
export {IconButton} from './buttons/IconButton';
export {SegmentedControl} from './buttons/SegmentedControl';
export {useGuardedPress} from './buttons/useGuardedPress';

export {Card} from './cards/Card';
export {DetailRow} from './cards/DetailRow';
export {GroupLabel} from './cards/GroupLabel';
export {HeroCard} from './cards/HeroCard';
export {ListCard} from './cards/ListCard';
export {PersonCard} from './cards/PersonCard';
export {SettingsGroup, SettingsRow} from './cards/SettingsGroup';
export {StatTile} from './cards/StatTile';

export {Awaiting} from './feedback/Awaiting';
export {Banner} from './feedback/Banner';
export {FormProblem} from './feedback/FormProblem';
export {
  APPLICATION_STATUS_LOOKS,
  APPOINTMENT_STATUS_LOOKS,
  PRODUCT_ICONS,
  type Look,
} from './feedback/looks';
export {Pill} from './feedback/Pill';
export {ProgressBar} from './feedback/ProgressBar';
export {
  EmptyState,
  ErrorState,
  LoadingState,
  NoMatches,
} from './feedback/states';
export {
  ApplicationStatusPill,
  AppointmentStatusPill,
} from './feedback/statusPills';
export {Timeline, type TimelineItem} from './feedback/Timeline';

export {Checkbox} from './inputs/Checkbox';
export {ChoiceRow} from './inputs/ChoiceRow';
export {DateField} from './inputs/DateField';
export {Field, FieldError, type FieldProps} from './inputs/Field';
export {OptionsSheet, type Option} from './inputs/OptionsSheet';
export {PickerField} from './inputs/PickerField';
export {SearchField} from './inputs/SearchField';
export {MultiSelectField, SelectField} from './inputs/SelectField';
export {SwitchRow} from './inputs/SwitchRow';
export {TextField} from './inputs/TextField';

export {MenuSheet} from './overlays/MenuSheet';
export {Sheet} from './overlays/Sheet';
export {TextSheet} from './overlays/TextSheet';
export {useConfirm, useToast} from './overlays/uiContext';
export {UiProvider} from './overlays/UiProvider';
export {useLeaveGuard} from './overlays/unsavedChanges';

export {Columns} from './page/Columns';
export {GonePage} from './page/GonePage';
export {ListPage} from './page/ListPage';
export {MapSheet} from './page/MapSheet';
export {Page} from './page/Page';
