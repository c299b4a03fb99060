export {AnswersSummary} from './components/AnswersSummary';
export {AttachmentImage} from './components/AttachmentImage';
export {SignatureSheet} from './components/fields/SignatureSheet';
export {FormPage} from './components/FormPage';
export {useCamera} from './hooks/useCamera';
export {useFormStore} from './hooks/useFormStore';
export type {AttachmentsPort} from './services/attachmentLoader';
export type {FormDraft} from './services/formStore';
export {problemText} from './services/problemText';
