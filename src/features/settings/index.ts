import type {Screens} from '@shared/types/navigation';
import {SettingsScreen} from './screens/SettingsScreen';

export const settingsScreens = {Settings: SettingsScreen} satisfies Screens;
