import {useTranslation} from 'react-i18next';
import {IconButton, Row} from '@shared/components';
import type {Direction} from '../../services/edits';

interface RowActionsProps {
  name: string;
  reordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: Direction) => void;
  onMenu: () => void;
}

export function RowActions({
  name,
  reordering,
  isFirst,
  isLast,
  onMove,
  onMenu,
}: RowActionsProps) {
  const {t} = useTranslation('templates');
  return reordering ? (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        tone="info"
        label={t('menu.moveUp', {name})}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        tone="info"
        label={t('menu.moveDown', {name})}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  ) : (
    <IconButton
      icon="ellipsis-v"
      label={t('menu.open', {name})}
      onPress={onMenu}
    />
  );
}
