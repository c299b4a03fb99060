export {Notes} from './components/Notes';
export {NoteSheet} from './components/NoteSheet';
export {NotesPill} from './components/NotesPill';
export type {NoteSubject} from './services/addNote';
