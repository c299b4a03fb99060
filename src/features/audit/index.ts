import type {Screens} from '@shared/types/navigation';
import {AuditLogScreen} from './screens/AuditLogScreen';

export const auditScreens = {AuditLog: AuditLogScreen} satisfies Screens;
