import { CategoriesScreen } from './CategoriesScreen';
import { CategoryProductsScreen } from './CategoryProductsScreen';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductImportScreen } from './ProductImportScreen';
import { ProductsScreen } from './ProductsScreen';

export const productsRoutes = [
  { name: 'Products', component: ProductsScreen, access: 'member', path: 'products' },
  { name: 'CategoryProducts', component: CategoryProductsScreen, access: 'member' },
  { name: 'ProductForm', component: ProductFormScreen, access: 'owner' },
  { name: 'Categories', component: CategoriesScreen, access: 'owner' },
  { name: 'ProductImport', component: ProductImportScreen, access: 'owner' },
];
