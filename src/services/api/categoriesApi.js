/** @typedef {import('./schema').components['schemas']} Schemas */

export function createCategoriesApi(client) {
  return {
    /** @returns {Promise<Schemas['Category']>} */
    createCategory: ({ id, name }) => client.post('/categories', { id, name }),

    /** @returns {Promise<Schemas['Category']>} */
    renameCategory: ({ id, name }) => client.patch(`/categories/${id}`, { name }),

    /** @returns {Promise<Schemas['CategoryList']>} */
    reorderCategories: (categoryIds) => client.put('/category-order', { categoryIds }),

    /** The category's products move to `targetCategoryId`. */
    deleteCategory: ({ id, targetCategoryId }) =>
      client.delete(`/categories/${id}`, { params: { targetCategoryId } }),
  };
}
