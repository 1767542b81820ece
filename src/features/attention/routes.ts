import '../../shared/navigation/routes';
import type { Category } from './services/types';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Attention: undefined;
    AttentionCategory: { category: Category };
  }
}
