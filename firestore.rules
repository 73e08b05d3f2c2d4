rules_version = '2';

// Whatever is not allowed here is denied, and changes only through a function.
service cloud.firestore {
  match /databases/{database}/documents {
    match /companies/{company} {
      // The token's claims only locate the caller's record. Role and `active` come from the record.
      function myId() {
        return request.auth.token.member_id;
      }

      function me() {
        return get(/databases/$(database)/documents/companies/$(company)/members/$(myId())).data;
      }

      function isMember() {
        return request.auth != null
          && request.auth.token.get('company_id', null) == company
          && me().active
          && me().auth_user_id == request.auth.uid
          && me().tokens_valid_from <= request.auth.token.auth_time;
      }

      function isManager() {
        return isMember() && me().role == 'manager';
      }

      function isOwner(memberId) {
        return isMember() && memberId == myId();
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      allow get: if isMember();

      match /{collection}/{id} {
        allow read: if collection in ['branches', 'holidays', 'leaveTypes'] && isMember();

        allow read: if collection in [
            'board', 'directory', 'kiosks', 'payrollRuns', 'reviews', 'templates'
          ]
          && isManager();

        allow read: if collection in ['leaveLedgers', 'members', 'presence']
          && (isManager() || isOwner(id));

        // These ids are {member}_{month}, so that a month with no document yet can be watched too.
        allow read: if collection in ['payrollRows', 'timesheets']
          && (isManager() || isOwner(id.replace('_[0-9-]{7}$', '')));

        allow read: if collection in [
            'audit', 'corrections', 'leaveRequests', 'payAdjustments',
            'sessions', 'shifts', 'ticketMessages', 'tickets'
          ]
          && (isManager() || isOwner(resource.data.member_id));
      }

      match /announcements/{announcement} {
        allow read: if isManager()
          || (isMember() && resource.data.audience in ['*', me().branch_id]);
      }

      match /members/{member} {
        function isPushToken(token) {
          return token == null || (token is string && token.size() <= 1024);
        }

        allow update: if isOwner(member)
          && changesOnly(['language', 'push_token'])
          && request.resource.data.language.matches('[a-z]{2}')
          && isPushToken(request.resource.data.push_token);
      }

      match /notices/{notice} {
        allow read: if isOwner(resource.data.member_id);
        allow update: if isOwner(resource.data.member_id)
          && changesOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /readMarkers/{member} {
        allow get: if isOwner(member);
        allow create, update: if isOwner(member)
          && request.resource.data.keys().hasOnly(['announcements'])
          && request.resource.data.announcements is list
          && request.resource.data.announcements.size() <= 1000;
      }
    }
  }
}
