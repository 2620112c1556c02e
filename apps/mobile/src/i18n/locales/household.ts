export const en = {
  title: 'Household',
  message:
    'Everyone in a household sees its dogs, timeline and daily care, and adds their own. Private entries stay yours alone.',
  yours: 'Your household',
  of: '{{name}}’s household',
  keeper: 'Keeper',
  member: 'Member',
  you: 'you',
  by: 'by {{name}}',
  formerMember: 'a former member',
  addedByFormer: 'Added by a former member',
  manage: 'Options for {{name}}',
  invite: 'Invite someone',
  inviteQr: 'Invitation code',
  inviteMessage:
    'For one person, for 7 days. They will see every entry, walk and care record that is not private, earlier ones too.',
  withdraw: 'Withdraw all invitations',
  withdrawn: 'No link that you have sent works any more.',
  joinTitle: 'Join a household',
  link: 'Invitation link',
  linkHint: 'Paste the link, or scan its code with the phone’s camera.',
  invitedBy: '{{name}} invites you',
  already: 'You are in this household',
  joinMessage:
    'You share these dogs’ journal. Your own dogs and private entries are not shared with the household.',
  join: 'Join',
  leave: 'Leave',
  leaveTitle: 'Leave this household?',
  leaveMessage:
    'Your own entries, walks and photos come with you, under a private copy of each dog. The rest leaves your devices.',
  remove: 'Remove from household',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    '{{name}}’s own entries, walks and photos go with them, and leave your timeline. They see nothing more.',
  handOver: 'Make keeper',
  handOverTitle: 'Make {{name}} the keeper?',
  handOverMessage:
    'From then on only {{name}} changes the dogs’ profiles, friendships and members. You stay a member.',
  successor: 'Who keeps the household? {{names}}',
  successorHint:
    'If you delete it, the others keep what they wrote, under private copies of the dogs.',
  deleteIt: 'Nobody: delete it',
  sameWalk: 'Was this the same walk?',
  sameWalkMessage: 'You and {{name}} both recorded a walk: {{when}}.',
  countOnce: 'Count it once',
  countBoth: 'Count both',
  countedOnce: 'Another member’s recording of this walk counts in its place.',
  livesWith: 'Lives with',
  ownDog: 'This dog will not be in {{name}}’s household. Ask {{name}} to add a dog that you share.',
  noLongerShared:
    'You no longer share {{names}}. Any entries and walks of your own are kept, under a private copy.',
  overruled:
    'What you changed or deleted for {{names}} was undone, because only the keeper can do that now. A new profile photo is kept as a private entry.',
  understood: 'OK',
  ownCopy: '{{name}} (your copy)',
  walkLostDogs:
    'This walk’s dog has left your journal. If that was someone else’s doing, Finish keeps the walk under a private copy. Or choose another dog.',
};

export const ko: typeof en = {
  title: '가족',
  message:
    '가족은 강아지와 타임라인, 돌봄 기록을 함께 보고 각자 기록을 더해요. 비공개 기록은 나만 봐요.',
  yours: '내 가족',
  of: '{{name}}님의 가족',
  keeper: '대표',
  member: '구성원',
  you: '나',
  by: '{{name}} 작성',
  formerMember: '예전 구성원',
  addedByFormer: '탈퇴한 회원이 등록했어요',
  manage: '{{name}}님 관리',
  invite: '초대하기',
  inviteQr: '초대 코드',
  inviteMessage:
    '한 사람이 7일 안에 쓸 수 있어요. 비공개가 아닌 모든 기록과 산책, 돌봄 기록을 예전 것까지 보게 돼요.',
  withdraw: '초대 모두 취소하기',
  withdrawn: '지금까지 보낸 링크는 이제 쓸 수 없어요.',
  joinTitle: '가족에 참여하기',
  link: '초대 링크',
  linkHint: '링크를 붙여 넣거나 휴대폰 카메라로 코드를 찍어 주세요.',
  invitedBy: '{{name}}님이 초대했어요',
  already: '이미 함께하는 가족이에요',
  joinMessage:
    '이 강아지들의 기록을 함께 써요. 내 강아지와 비공개 기록은 이 가족과 공유되지 않아요.',
  join: '참여하기',
  leave: '나가기',
  leaveTitle: '이 가족에서 나갈까요?',
  leaveMessage:
    '내가 쓴 기록과 산책, 사진은 강아지의 비공개 사본과 함께 가져가요. 나머지는 내 기기에서 사라져요.',
  remove: '가족에서 내보내기',
  removeTitle: '{{name}}님을 내보낼까요?',
  removeMessage:
    '{{name}}님이 쓴 기록과 산책, 사진은 함께 옮겨져 타임라인에서 사라져요. 앞으로는 아무것도 볼 수 없어요.',
  handOver: '대표 넘기기',
  handOverTitle: '{{name}}님에게 대표를 넘길까요?',
  handOverMessage:
    '앞으로 강아지 프로필과 친구, 구성원은 {{name}}님만 바꿀 수 있어요. 나는 구성원으로 남아요.',
  successor: '가족은 누가 맡을까요? {{names}}',
  successorHint: '삭제해도 다른 구성원이 쓴 기록은 강아지의 비공개 사본과 함께 각자에게 남아요.',
  deleteIt: '삭제하기',
  sameWalk: '같은 산책이었나요?',
  sameWalkMessage: '나와 {{name}}님이 모두 산책을 기록했어요: {{when}}.',
  countOnce: '한 번만 세기',
  countBoth: '둘 다 세기',
  countedOnce: '다른 구성원이 기록한 같은 산책이 대신 집계돼요.',
  livesWith: '함께 사는 가족',
  ownDog:
    '이 강아지는 {{name}}님의 가족에 들어가지 않아요. 함께 키우는 강아지라면 {{name}}님에게 추가해 달라고 하세요.',
  noLongerShared:
    '이제 {{names}}의 기록을 함께 쓰지 않아요. 내가 남긴 기록과 산책은 비공개 사본에 그대로 있어요.',
  overruled:
    '{{names}}에 대해 바꾸거나 삭제한 내용은 이제 대표만 할 수 있는 일이라 되돌렸어요. 새 프로필 사진이 있었다면 비공개 기록으로 남겨 뒀어요.',
  understood: '확인',
  ownCopy: '{{name}} (내 사본)',
  walkLostDogs:
    '함께 걷던 강아지가 일기에서 빠졌어요. 다른 사람이 한 일이라면 산책을 마칠 때 비공개 사본에 저장돼요. 다른 강아지를 골라도 돼요.',
};
