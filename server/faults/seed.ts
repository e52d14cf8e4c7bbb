import { seedOperatorKey } from '../dev/operatorKey.ts';
import { importSampleTariff } from '../dev/sampleTariff/importSampleTariff.ts';
import { samplePoints } from '../dev/servicePoints/samplePoints.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { issueAuthToken } from '../src/modules/auth/authTokens.ts';
import { users } from '../src/modules/auth/tables.ts';
import { saveServicePoints } from '../src/modules/servicePoints/servicePoints.ts';
import { createCategory } from '../src/modules/shop/catalogue/categories.ts';
import { createProduct } from '../src/modules/shop/catalogue/productEditing.ts';

const MEMBER_COUNT = 8;
/** The first two sell out, so that buyers compete for the last units. */
const INITIAL_STOCKS = [5, 20, 10_000, 10_000];

export type SeedData = Awaited<ReturnType<typeof seedDatabase>>;

async function seedCustomers({ database, clock }: Dependencies) {
  const now = clock.now();
  const members = await database
    .insert(users)
    .values(
      Array.from({ length: MEMBER_COUNT }, (_, index) => ({
        email: `member${index}@example.com`,
        name: 'Ayşe Yılmaz',
        phone: '+905321234567',
        language: 'en' as const,
        emailVerifiedAt: now,
        createdAt: now,
      })),
    )
    .returning();
  return Promise.all(
    members.map(async ({ id, email }) => ({
      email,
      token: await issueAuthToken(database, id, now),
    })),
  );
}

async function seedProducts({ database }: Dependencies) {
  const name = { en: 'Stamps', tr: 'Pullar' };
  const category = await createCategory(database, { name, parentId: null, sortOrder: 0 });
  return Promise.all(
    INITIAL_STOCKS.map((stock, index) =>
      createProduct(database, {
        categoryId: category.id,
        title: name,
        description: name,
        price: 1250 * (index + 1),
        stock,
        isListed: true,
      }),
    ),
  );
}

export async function seedDatabase(dependencies: Dependencies) {
  await seedOperatorKey(dependencies);
  await importSampleTariff(dependencies);
  await saveServicePoints(dependencies.database, samplePoints);
  return {
    customers: await seedCustomers(dependencies),
    products: await seedProducts(dependencies),
  };
}
