import { supplierSchema } from '@palmtill/domain';
import { isConstraintViolation } from '../../db/errors.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { deactivateSupplier, listActiveSuppliers, upsertSupplier } from './queries.js';

export function listSuppliers({ pool }, { storeId }) {
  return listActiveSuppliers(pool, storeId);
}

export async function saveSupplier({ pool }, { storeId }, input) {
  const fields = parseInput(supplierSchema, input);
  const supplier = await upsertSupplier(pool, storeId, { ...fields, id: input.id }).catch(
    (error) => {
      const isNameTaken = isConstraintViolation(error, 'suppliers_name_index');
      throw isNameTaken ? new ApiError('SUPPLIER_NAME_TAKEN') : error;
    },
  );
  if (!supplier) throw new ApiError('NOT_FOUND');
  return supplier;
}

export async function deleteSupplier({ pool }, { storeId }, supplierId) {
  const rowCount = await deactivateSupplier(pool, storeId, supplierId);
  if (rowCount === 0) throw new ApiError('NOT_FOUND');
}
