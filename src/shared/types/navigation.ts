import type {ComponentType} from 'react';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Role} from '@vereda/domain/records/user';
import type {Period} from '@vereda/domain/time/calendar';

export type TabName =
  | 'Today'
  | 'Route'
  | 'Appointments'
  | 'Applications'
  | 'LiveMap'
  | 'Queue'
  | 'Metrics'
  | 'Team'
  | 'Templates'
  | 'People'
  | 'Institution'
  | 'Settings';

/** The routes by which features meet. Each adds its inner ones in its own index.ts. */
export interface Routes extends Record<TabName, undefined> {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  SignIn: undefined;
  ForgotPassword: {email?: string};
  AcceptInvitation: {email?: string};
  Sync: undefined;
  NewApplication: {productId?: string; applicantId?: string} | undefined;
  Application: {id: string};
  /** A supervisor names the agent. */
  NewAppointment:
    {day?: string; applicantId?: string; agentId?: string} | undefined;
  AppointmentDetail: {id: string};
  Product: {id: string};
  TemplateEditor: {id: string};
  ProductTerms: {productId: string};
  PersonForm: {id?: string; role?: Role} | undefined;
  TeamForm: {id: string} | undefined;
  AgentDay: {agentId: string; day?: string};
  Reassign: {appointmentIds: string[]};
  AgentMetrics: {agentId: string; period?: Period; day?: string};
  RequestDeletion: {applicantId?: string} | undefined;
  DeletionRequests: undefined;
  AuditLog: undefined;
  Webhooks: undefined;
  ApiKeys: undefined;
  Exports: undefined;
}

export type RouteParams = {[Name in keyof Routes]: Routes[Name]};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** What a feature offers the navigator. */
export type Screens = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
