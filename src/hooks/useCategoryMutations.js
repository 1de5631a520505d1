import { useStoreMutation } from './useStoreMutation';

const CATEGORY_OPTIONS = { refreshCatalog: true, invalidates: [] };

export function useCreateCategory() {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    mutationFn: (api, category) => api.categories.createCategory(category),
  });
}

export function useRenameCategory() {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    mutationFn: (api, category) => api.categories.renameCategory(category),
  });
}

export function useReorderCategories() {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    // Mutations of one scope run in series, so the last of several quick moves wins.
    scope: { id: 'categoryOrder' },
    mutationFn: (api, categoryIds) => api.categories.reorderCategories(categoryIds),
  });
}

export function useDeleteCategory() {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    mutationFn: (api, deletion) => api.categories.deleteCategory(deletion),
  });
}
