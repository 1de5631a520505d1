export * from './stockLevel.js';
