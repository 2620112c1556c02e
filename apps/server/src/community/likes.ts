import type { Db } from '../db/db';

/** The post must be locked. */
export async function changeLike(
  tx: Db,
  postId: string,
  userId: string,
  isLiked: boolean,
): Promise<void> {
  const change = isLiked
    ? tx
        .insertInto('likes')
        .values({ post_id: postId, user_id: userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('post_id')
    : tx
        .deleteFrom('likes')
        .where('post_id', '=', postId)
        .where('user_id', '=', userId)
        .returning('post_id');
  const by = (await change.execute()).length * (isLiked ? 1 : -1);
  await tx
    .updateTable('contributions')
    .set((row) => ({ like_count: row('like_count', '+', by) }))
    .where('id', '=', postId)
    .execute();
}
