import { useStoreMutation } from './useStoreMutation';

const CATEGORY_OPTIONS = { refreshCatalog: true, invalidates: [] };

/** Takes `{ id, isNew, name }`. */
export function useSaveCategory(options) {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    ...options,
    mutationFn: ({ categories }, { isNew, ...category }) =>
      isNew ? categories.createCategory(category) : categories.renameCategory(category),
  });
}

export function useReorderCategories(options) {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    ...options,
    // Mutations of one scope run in series, so the last of several quick moves wins.
    scope: { id: 'categoryOrder' },
    mutationFn: (api, categoryIds) => api.categories.reorderCategories(categoryIds),
  });
}

export function useDeleteCategory(options) {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    ...options,
    mutationFn: (api, deletion) => api.categories.deleteCategory(deletion),
  });
}
