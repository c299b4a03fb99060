import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {eraseNotes, resendNotesBy, withdrawFinishedNotes} from './holders';
import {loadNotes} from './read';
import {saveNote} from './saveNote';
import {migrations} from './tables';

declare module '../platform/transaction' {
  interface Jobs {
    withdrawFinishedNotes: {};
  }
}

export const notes: Subject = {
  migrations,
  entities: {note: {load: loadNotes, upsert: oneByOne(saveNote)}},
  jobs: {withdrawFinishedNotes},
  schedules: {withdrawFinishedNotes: '50 7 * * *'},
  eraseApplicants: eraseNotes,
  eraseUser: resendNotesBy,
};
