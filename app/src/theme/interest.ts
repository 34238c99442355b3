import type {Interest} from '@rvt/rules';
import type {Scheme} from './colors';

/** Each level contrasts more with a card than the level below it, in both schemes. An edge keeps 3:1. */
export const INTEREST_COLORS: Record<Scheme, Record<Interest, {fill: string; ink: string; edge: string}>> = {
  light: {
    25: {fill: '#e4e9ec', ink: '#37474f', edge: '#607d8b'},
    50: {fill: '#b3d9fa', ink: '#0d47a1', edge: '#1976d2'},
    75: {fill: '#1976d2', ink: '#ffffff', edge: '#1976d2'},
    100: {fill: '#0d3f94', ink: '#ffffff', edge: '#0d3f94'},
  },
  dark: {
    25: {fill: '#333b40', ink: '#d5dde1', edge: '#78909c'},
    50: {fill: '#1d4673', ink: '#d0e8fc', edge: '#1976d2'},
    75: {fill: '#1976d2', ink: '#ffffff', edge: '#1976d2'},
    100: {fill: '#90caf9', ink: '#082747', edge: '#90caf9'},
  },
};
