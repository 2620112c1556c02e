import * as v from 'valibot';
import { BoardId } from '../boards';
import { photoList } from '../photo';
import { limitedText, requiredLine, requiredText } from '../text';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';
import { DogCard } from './neighbours';

export const TITLE_MAX = 80;
export const BODY_MAX = 5000;
export const POST_PHOTOS_MAX = 5;
export const COMMENT_MAX = 1000;

/** What every post, comment, place and review carries. Only its author is given a hidden one. */
export const byline = {
  id: Id,
  nickname: v.nullable(v.string()),
  isMine: v.boolean(),
  isHidden: v.boolean(),
  createdAt: v.number(),
};
export type Byline = v.InferOutput<v.ObjectSchema<typeof byline, undefined>>;

/** `next` is the `after` of the following page. */
export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), next: v.nullable(v.string()) });
export const After = v.nullish(v.pipe(v.string(), v.regex(/^\w{1,60}$/)));

export const PostFields = v.object({
  boardId: BoardId,
  title: requiredLine(TITLE_MAX),
  body: requiredText(BODY_MAX),
  photos: photoList(POST_PHOTOS_MAX),
});
export type PostFields = v.InferOutput<typeof PostFields>;

export const Post = v.object({
  ...byline,
  ...PostFields.entries,
  boardId: v.string(),
  body: v.string(),
  likeCount: v.number(),
  commentCount: v.number(),
});
export type Post = v.InferOutput<typeof Post>;

export const Comment = v.object({ ...byline, body: v.string() });
export type Comment = v.InferOutput<typeof Comment>;

/** The photos that it names and that the server still lacks. */
export const Stored = v.object({ id: Id, missingPhotoIds: v.array(Id) });

export const acceptRules = endpoint({
  method: 'POST',
  path: '/api/community/rules',
  summary: 'Accept the community rules, which comes before any contribution',
  access: 'signed-in',
  input: Nothing,
  output: Nothing,
});

export const listPosts = endpoint({
  method: 'POST',
  path: '/api/posts/search',
  summary: 'Posts, newest first and with shortened bodies: of one board or all, and by title',
  access: 'signed-in',
  input: v.object({
    boardId: v.nullish(BoardId),
    query: v.optional(limitedText(TITLE_MAX), ''),
    after: After,
  }),
  output: pageOf(Post),
});

export const getPost = endpoint({
  method: 'GET',
  path: '/api/posts/:id',
  summary:
    'One post, with the dog that it is about if its author keeps her and the caller may see her',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: v.object({ ...Post.entries, isLiked: v.boolean(), dog: v.nullable(DogCard) }),
});

export const savePost = endpoint({
  method: 'PUT',
  path: '/api/posts/:id',
  summary:
    'Write a post, or edit your own. The id is made by the caller, so a retry never doubles it',
  access: 'signed-in',
  input: v.object({ id: Id, ...PostFields.entries, dogId: v.nullish(Id, null) }),
  maxBodyBytes: 500_000,
  output: Stored,
});

export const setLike = endpoint({
  method: 'PUT',
  path: '/api/posts/:id/like',
  summary: 'Set or unset your like',
  access: 'signed-in',
  input: v.object({ id: Id, isLiked: v.boolean() }),
  output: Nothing,
});

export const listComments = endpoint({
  method: 'POST',
  path: '/api/posts/:id/comments',
  summary: "A post's comments, oldest first",
  access: 'signed-in',
  input: v.object({ id: Id, after: After }),
  output: pageOf(Comment),
});

export const saveComment = endpoint({
  method: 'PUT',
  path: '/api/comments/:id',
  summary: 'Write a comment, or edit your own',
  access: 'signed-in',
  input: v.object({ id: Id, postId: Id, body: requiredText(COMMENT_MAX) }),
  output: Stored,
});

export const deleteContribution = endpoint({
  method: 'DELETE',
  path: '/api/contributions/:id',
  summary: 'Delete your own post, comment or review',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: Nothing,
});

export const blockAuthor = endpoint({
  method: 'POST',
  path: '/api/contributions/:id/block',
  summary: 'Block the author of a post, comment or review',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: Nothing,
});
