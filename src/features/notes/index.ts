export {Notes} from './components/Notes';
export {NoteSheet} from './components/NoteSheet';
export type {NoteSubject} from './services/addNote';
