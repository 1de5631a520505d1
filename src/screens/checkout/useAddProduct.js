import { useServices } from '../../context/ServicesContext';
import { useCartActions } from '../../hooks/useCart';
import { useToast } from '../../hooks/useToast';

/** Returns the press handler of a product chip or tile. */
export function useAddProduct() {
  const { haptics } = useServices();
  const { addProduct } = useCartActions();
  const toast = useToast();

  return (product) => {
    const { errorCode } = addProduct(product);
    if (errorCode) {
      haptics.playError();
      toast.showError({ code: errorCode });
    } else {
      haptics.playLight();
    }
  };
}
