import {createContext, type ReactNode} from 'react';
import {createStore} from 'zustand';

export const LAYER_MOTION_MS = 200;

export interface Layer {
  id: string;
  content: ReactNode;
  /** Closed, and on screen only until it has slid or faded away. */
  leaving: boolean;
}

interface Layers {
  layers: Layer[];
  show: (id: string, content: ReactNode) => void;
  close: (id: string) => void;
  remove: (id: string) => void;
}

export const createLayers = () =>
  createStore<Layers>(set => ({
    layers: [],
    show: (id, content) =>
      set(({layers}) => {
        const shown = {id, content, leaving: false};
        return {
          layers: layers.some(layer => layer.id === id)
            ? layers.map(layer => (layer.id === id ? shown : layer))
            : [...layers, shown],
        };
      }),
    close: id =>
      set(({layers}) => ({
        layers: layers.map(layer =>
          layer.id === id ? {...layer, leaving: true} : layer,
        ),
      })),
    remove: id =>
      set(({layers}) => ({layers: layers.filter(layer => layer.id !== id)})),
  }));

export type LayerStore = ReturnType<typeof createLayers>;

export const LeavingContext = createContext(false);
