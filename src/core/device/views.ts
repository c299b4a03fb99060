import type {ComponentType, PropsWithChildren, ReactElement, Ref} from 'react';
import type {TextInputProps} from 'react-native';
import type {Point} from '@vereda/domain/records/values';

export interface SignaturePadHandle {
  clear(): void;
  /** The drawing as a base64 PNG, or undefined when the pad is empty. */
  read(): Promise<string | undefined>;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  label: string;
  inkColor: string;
  onStroke(): void;
}

export interface MapMarker extends Point {
  id: string;
  /** For screen readers. The marker is drawn again whenever this changes. */
  label: string;
  /** Drawn centred on the point. */
  view: ReactElement;
  onPress?(): void;
}

export interface MapLine {
  id: string;
  points: Point[];
  color: string;
  dashed?: boolean;
}

export interface MapProps {
  label: string;
  markers: MapMarker[];
  lines?: MapLine[];
  /** The map frames these points at first, and again whenever the key changes. */
  frame: {key: string; points: Point[]};
  /** What other views cover, to keep framed points clear of it. */
  insets?: {top: number; bottom: number};
  onPress?(point: Point): void;
  /** Tells how many degrees of longitude a pixel spans, once the map has settled. */
  onZoom?(degreesPerPixel: number): void;
}

/** The pad and the map fill their parent. */
export interface Views {
  /** Provides the insets of the status bar and the home bar. */
  SafeArea: ComponentType<PropsWithChildren>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Absent in a build with no Maps key. */
  Map?: ComponentType<MapProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
