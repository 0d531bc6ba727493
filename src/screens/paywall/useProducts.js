import { useCallback, useEffect, useState } from 'react';
import { loadProducts } from '../../actions/billing';
import { useActionContext } from '../../hooks/useActionContext';

const LOADING_STATE = { status: 'loading', products: [] };

/** status is loading, ready or unavailable. */
export function useProducts() {
  const context = useActionContext();
  const [state, setState] = useState(LOADING_STATE);

  const reloadProducts = useCallback(async () => {
    setState(LOADING_STATE);
    const products = await loadProducts(context).catch(() => []);
    setState({
      status: products.length > 0 ? 'ready' : 'unavailable',
      products,
    });
  }, [context]);

  useEffect(() => {
    reloadProducts();
  }, [reloadProducts]);

  return { ...state, reloadProducts };
}
