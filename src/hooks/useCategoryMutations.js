import { useStoreMutation } from './useStoreMutation';

const CATEGORY_OPTIONS = { refreshCatalog: true, invalidates: [] };

async function createCategory({ categories }, category) {
  try {
    return await categories.createCategory(category);
  } catch (error) {
    // An attempt whose response was lost has created the category with another name.
    if (error.code === 'ID_CONFLICT') return categories.renameCategory(category);
    throw error;
  }
}

/** Takes `{ id, isNew, name }`. */
export function useSaveCategory(options) {
  return useStoreMutation({
    ...CATEGORY_OPTIONS,
    ...options,
    mutationFn: (api, { isNew, ...category }) =>
      isNew ? createCategory(api, category) : api.categories.renameCategory(category),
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
